import type { Work } from '@meguri/domain/work';
import type { Type } from '../../../shared/components/prose/type';
import type { Paper } from '../../../shared/theme/papers';
import type { Book } from '../BookTransform';

/** What the horizontal and the vertical view of a text both take. */
export interface TextViewProps {
  work: Work;
  book: Book;
  type: Type;
  paper: Paper;
  /** Read when the view mounts. To go elsewhere, mount it anew. */
  initialPosition: number;
  /** The reader has moved. The end of the work is the position `book.length`. */
  onMove: (position: number) => void;
  onToggleControls: () => void;
}
