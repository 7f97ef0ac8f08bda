import { LIMITS } from '@hiring/domain/limits';
import { problemText } from '@hiring/domain/messages';
import { characterCount, cleanText } from '@hiring/domain/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { saveNote, type Reviewed } from '@/hooks/applicants/review';
import { useLanguage, useText } from '@/hooks/useText';
import { ProfileRow } from './ProfileRow';

export function PrivateNote({ person }: { person: Reviewed }): ReactElement {
  const t = useText();
  const language = useLanguage();
  // What is typed is kept as typed; the saved copy is trimmed and would swallow a trailing space.
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? person.application.note;
  if (text === null)
    return <ProfileRow icon="create-outline" label={t('applicants.addNote')} onPress={() => setTyped('')} />;

  function change(note: string): void {
    setTyped(note);
    saveNote(person, [...cleanText(note)].slice(0, LIMITS.note).join(''));
  }

  return (
    <View style={styles.note}>
      <TextField
        multiline
        label={t('applicants.note')}
        aside={t('applicants.noteHint')}
        autoFocus={typed === ''}
        value={text}
        onChangeText={change}
        error={
          characterCount(cleanText(text)) > LIMITS.note ? problemText('text_too_long', language) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: space.sm } });
