import type { Job } from '@hiring/domain/schemas/job';
import type { WorkerWithPhone } from '@hiring/domain/schemas/worker';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useContact } from '@/hooks/contact/useContact';
import { useText } from '@/hooks/useText';

/** A row's round Call and WhatsApp buttons. Nothing for someone who may not be contacted. */
export function ContactButtons({ job, worker }: { job: Job; worker: WorkerWithPhone }): ReactElement | null {
  const t = useText();
  const { call, whatsApp } = useContact();
  const { name, phone } = worker;
  if (phone === null) return null;
  const person = { jobId: job.id, workerId: worker.id, name };
  return (
    <>
      <IconButton
        icon="call-outline"
        label={t('contact.callName', { name })}
        onPress={() => void call(person, phone)}
      />
      <IconButton
        icon="logo-whatsapp"
        color="good"
        label={t('contact.whatsAppName', { name })}
        onPress={() => void whatsApp(job, person, phone)}
      />
    </>
  );
}
