export interface Question<Choice extends string> {
  title: string;
  note?: string;
  /** Each choice with its label. */
  choices?: Record<Choice, string>;
}

/** How a stand-in asks what the system's own sheet would. Null if the person cancels. */
export type Choose = <Choice extends string>(question: Question<Choice>) => Promise<Choice | null>;
