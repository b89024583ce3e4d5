import { zodResolver } from '@hookform/resolvers/zod';
import { complaintSchema, type Complaint, type Target } from '@meguri/domain/report';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../services/notices';
import { fileReport } from '../services/reportService';
import { useSession } from './useSession';

export function useReportForm(target: Target, onSent: () => void) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useForm({ resolver: zodResolver(complaintSchema), defaultValues: { note: '' } });

  const send = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (complaint: Complaint) => fileReport(session, { target, complaint }),
    onSuccess: () => {
      onSent();
      form.reset();
      showNotice(t('safety.report.done'));
    },
  });

  const submit = form.handleSubmit(complaint => send.mutate(complaint));
  return { control: form.control, send, submit: () => void submit() };
}

export type ReportForm = ReturnType<typeof useReportForm>;
