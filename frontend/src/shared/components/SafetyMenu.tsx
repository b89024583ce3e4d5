import { MoreMenu } from './MoreMenu';

interface Props {
  /** What Report is about. */
  target: { kind: 'work' | 'job' | 'user'; id: string };
  /** Whom Block is about. */
  ownerId: string;
}

/** The "more" button with Report and Block, for anything that is someone else's. */
export const SafetyMenu: (props: Props) => React.ReactNode = () => <MoreMenu items={[]} />;
