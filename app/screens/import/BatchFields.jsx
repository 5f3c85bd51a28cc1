import { Caption, Column, Grow, Row, TextField } from '../../components';
import { reviseChecklist } from '../../stores/checklists';

export default function BatchFields({ checklist: { id, maker, tags }, errors }) {
  return (
    <Column gap={6}>
      <Row alignItems="flex-start">
        <Grow>
          <TextField
            label="Maker"
            placeholder="Add credit"
            value={maker}
            error={errors.maker}
            onChangeText={(text) => reviseChecklist(id, { maker: text })}
          />
        </Grow>
        <Grow>
          <TextField
            label="Tag for all"
            placeholder="imported"
            autoCapitalize="none"
            value={tags}
            error={errors.tags}
            onChangeText={(text) => reviseChecklist(id, { tags: text })}
          />
        </Grow>
      </Row>
      <Caption>A recipe that names its maker keeps that credit.</Caption>
    </Column>
  );
}
