interface Toggle {
  /** Stands for what is toggled: taps with the same subject share one request at a time. */
  subject: object;
  isShownOn: () => boolean;
  show: (isOn: boolean) => void;
  save: (isOn: boolean) => Promise<void>;
}

const beingSaved = new WeakSet<object>();

/** Flips at once and saves behind. Rapid taps settle on the last; a failure shows what is saved. */
export async function flip({ subject, isShownOn, show, save }: Toggle): Promise<void> {
  let isSavedOn = isShownOn();
  show(!isSavedOn);
  if (beingSaved.has(subject)) {
    return;
  }
  beingSaved.add(subject);
  try {
    while (isShownOn() !== isSavedOn) {
      await save(!isSavedOn);
      isSavedOn = !isSavedOn;
    }
  } finally {
    beingSaved.delete(subject);
    if (isShownOn() !== isSavedOn) {
      show(isSavedOn);
    }
  }
}
