import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import type { Editor } from '../../../components/fields/editor';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/Row';
import { MAX_CONTACT_LINE_COUNT, type Company } from '../../../domain/settings';
import { contactLineHints } from './companyDraft';

function replaceLine(company: Company, lineIndex: number, text: string): Company {
  return {
    ...company,
    lines: company.lines.map((line, index) => (index === lineIndex ? text : line)),
  };
}

export function ContactLineFields({ editor }: { editor: Editor<Company> }): ReactElement {
  const { lines } = editor.value;
  return (
    <Card>
      {lines.map((line, index) => (
        <TextField
          key={index}
          label={`Contact line ${index + 1}`}
          placeholder={contactLineHints[index]}
          autoCapitalize={index === 0 ? 'words' : 'none'}
          value={line}
          error={editor.errors?.[index]}
          onChange={(text, typingId) =>
            editor.edit((company) => replaceLine(company, index, text), typingId)
          }
          onRevert={editor.revert}
        />
      ))}
      {lines.length < MAX_CONTACT_LINE_COUNT && (
        <Row>
          <Chip
            label="Add line"
            icon="plus"
            onPress={() =>
              editor.edit((company) => ({ ...company, lines: [...company.lines, ''] }))
            }
          />
        </Row>
      )}
    </Card>
  );
}
