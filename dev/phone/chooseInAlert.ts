import { Alert, Platform, type AlertButton } from 'react-native';
import type { Choose, Question } from '../standIns/choose';

const ANDROID_BUTTONS = 3;

/** Android's alert holds three buttons, so a longer list goes on behind "More…". */
export const chooseInAlert: Choose = <Choice extends string>(question: Question<Choice>) =>
  new Promise<Choice | null>(resolve => {
    const cancel = () => resolve(null);

    function show(buttons: AlertButton[]): void {
      const fits = Platform.OS !== 'android' || buttons.length <= ANDROID_BUTTONS;
      const more = { text: 'More…', onPress: () => show(buttons.slice(ANDROID_BUTTONS - 1)) };
      const shown = fits ? buttons : [...buttons.slice(0, ANDROID_BUTTONS - 1), more];
      Alert.alert(question.title, question.note, shown, { cancelable: true, onDismiss: cancel });
    }

    show([
      ...Object.entries<string>(question.choices ?? {}).map(([choice, text]) => ({
        text,
        onPress: () => resolve(choice as Choice),
      })),
      { text: 'Cancel', style: 'cancel', onPress: cancel },
    ]);
  });
