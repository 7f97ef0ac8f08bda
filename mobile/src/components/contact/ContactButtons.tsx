import type { Channel } from '@hiring/domain/contact';
import type { Job } from '@hiring/domain/schemas/job';
import type { Worker } from '@hiring/domain/schemas/worker';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useContact } from '@/hooks/contact/useContact';
import { usePhoneLookup } from '@/hooks/contact/usePhoneLookup';
import { useText } from '@/hooks/useText';

interface Props {
  job: Job;
  /** A match comes without `phone`, which is then fetched at the tap. */
  worker: Worker & { phone?: string | null };
}

/** A row's round Call and WhatsApp buttons. Nothing for someone who may not be contacted. */
export function ContactButtons({ job, worker }: Props): ReactElement | null {
  const t = useText();
  const { call, whatsApp } = useContact();
  const lookUp = usePhoneLookup();
  const [waiting, setWaiting] = useState(false);
  if (worker.phone === null) return null;
  const { name } = worker;

  async function reach(channel: Channel): Promise<void> {
    let { phone } = worker;
    if (!phone) {
      setWaiting(true);
      phone = await lookUp(job.id, worker.id);
      setWaiting(false);
    }
    const person = { jobId: job.id, workerId: worker.id, name };
    if (phone) await (channel === 'call' ? call(person, phone) : whatsApp(job, person, phone));
  }

  return (
    <>
      <IconButton
        icon="call-outline"
        label={t('contact.callName', { name })}
        disabled={waiting}
        onPress={() => void reach('call')}
      />
      <IconButton
        icon="logo-whatsapp"
        color="good"
        label={t('contact.whatsAppName', { name })}
        disabled={waiting}
        onPress={() => void reach('whatsapp')}
      />
    </>
  );
}
