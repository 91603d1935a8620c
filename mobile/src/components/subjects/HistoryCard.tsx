import { textSchema } from '@yedina/contract/fields';
import { limits } from '@yedina/contract/limits';
import type { Party } from '@yedina/contract/moves';
import { noteTextSchema, type Note, type ReadyPhrase } from '@yedina/contract/note';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteNote } from '../../hooks/notes';
import { noteWords } from '../../lib/note-words';
import { Chips } from '../controls/Chips';
import { DialogButton } from '../dialogs/DialogButton';
import { AskDialog } from '../dialogs/FormDialog';
import { FieldFrame } from '../fields/FieldFrame';
import { Card } from '../layout/Card';
import { Timeline, type TimelineEntry } from '../layout/Timeline';

interface HistoryCardProps {
  subject: 'order' | 'project';
  of: { id: string; party: Party; notes: Note[] };
  entries: TimelineEntry[];
}

/** What happened, with the two sides' notes in their places between the events. */
export function HistoryCard({
  subject,
  of: { id, party, notes },
  entries,
}: HistoryCardProps): ReactNode {
  const { t } = useTranslation();
  const noteEntries = notes.map((note) => ({
    title: t(note.author === party ? 'notes.fromYou' : `notes.from_${note.author}`),
    quote: noteWords(note, t),
    createdAt: note.createdAt,
  }));
  const oldestFirst = [...entries, ...noteEntries].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );

  return (
    <Card title={t('orders.history')}>
      <Timeline entries={oldestFirst} />
      {party !== 'moderator' && (
        <DialogButton
          kind="plain"
          icon="message-square"
          label={t(`notes.write_${party}`)}
          needsNetwork
        >
          {(close) => (
            <NoteDialog subject={subject} subjectId={id} author={party} onClose={close} />
          )}
        </DialogButton>
      )}
    </Card>
  );
}

const phrasesOf: Record<Note['author'], ReadyPhrase[]> = {
  buyer: ['write_only', 'when', 'transfer_made', 'thanks'],
  seller: ['write_only', 'ships_soon', 'needs_more_time', 'confirm_address', 'thanks'],
};

interface NoteDialogProps extends Pick<HistoryCardProps, 'subject'> {
  subjectId: string;
  author: Note['author'];
  onClose: () => void;
}

function NoteDialog({ subject, subjectId, author, onClose }: NoteDialogProps): ReactNode {
  const { t } = useTranslation();
  const writing = useWriteNote(subject, subjectId);
  const [phrase, setPhrase] = useState<ReadyPhrase>();
  const choices = phrasesOf[author].map((value) => ({ value, label: t(`notes.${value}`) }));

  return (
    <AskDialog
      title={t(`notes.write_${author}`)}
      field={{ label: t('notes.ownWords'), dictationLimit: limits.reasonLength, multiline: true }}
      schema={phrase ? textSchema(0, limits.reasonLength) : noteTextSchema}
      confirmLabel={t('notes.send')}
      doneText={t('notes.sent')}
      onAnswer={(text) => writing.mutateAsync({ phrase, text: text || undefined })}
      onClose={onClose}
    >
      <FieldFrame label={t('notes.readyPhrases')} help={t('notes.readyPhrasesHelp')}>
        <Chips
          label={t('notes.readyPhrases')}
          choices={choices}
          chosen={phrase}
          onChoose={(chosen) => setPhrase(chosen === phrase ? undefined : chosen)}
        />
      </FieldFrame>
    </AskDialog>
  );
}
