import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Message } from '../../../shared/components/Message';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

export function NoJobs({ text }: { text: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Message icon={BriefcaseBusiness} text={text}>
      <Button label={t('jobs.write')} onPress={() => navigation.navigate('JobForm')} />
    </Message>
  );
}
