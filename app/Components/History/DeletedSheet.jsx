import { useStoredData } from '../../hooks/useStoredData';
import { readDeleted } from '../../services/history/deleted';
import { Button, Inline, Sheet, Stack, Txt } from '../Kit';
import { CopyButton } from './CopyButton';

/** A deleted record, to read. Resolves to true if the user wants it restored. */
export function DeletedSheet({ row, close }) {
  const fields = useStoredData(readDeleted, row.id) ?? [];
  const text = fields.map((field) => `${field.label}\n${field.text}`).join('\n\n');
  const footer = (
    <Inline>
      {text ? <CopyButton large text={text} /> : null}
      <Button large grow once tone="primary" title="Restore" onPress={() => close(true)} />
    </Inline>
  );
  return (
    <Sheet title={row.title} subtitle={row.detail} close={close} footer={footer}>
      <Stack>
        {fields.map((field, at) => (
          <Txt key={at}>
            <Txt kind="small" color="muted">{`${field.label}\n`}</Txt>
            {field.text}
          </Txt>
        ))}
      </Stack>
    </Sheet>
  );
}
