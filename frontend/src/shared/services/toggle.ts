interface Toggle {
  /** Stands for what is toggled: taps with the same subject share one request at a time. */
  subject: object;
  isShownOn: () => boolean;
  show: (isOn: boolean) => void;
  save: (isOn: boolean) => Promise<void>;
}

/** The last tap on each subject that is being saved. A refresh may change what is shown meanwhile. */
const wanted = new WeakMap<object, boolean>();

/** Flips at once and saves behind. Rapid taps settle on the last; a failure shows what is saved. */
export async function flip({ subject, isShownOn, show, save }: Toggle): Promise<void> {
  const isBeingSaved = wanted.has(subject);
  let isSavedOn = isShownOn();
  wanted.set(subject, !isSavedOn);
  show(!isSavedOn);
  if (isBeingSaved) {
    return;
  }
  try {
    while (wanted.get(subject) !== isSavedOn) {
      await save(!isSavedOn);
      isSavedOn = !isSavedOn;
    }
  } finally {
    wanted.delete(subject);
    if (isShownOn() !== isSavedOn) {
      show(isSavedOn);
    }
  }
}
