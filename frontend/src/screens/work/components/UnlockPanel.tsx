import type { Work } from '@meguri/domain/work';

export const UnlockPanel: (props: { work: Work }) => React.ReactNode = () => null;
