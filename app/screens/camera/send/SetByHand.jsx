import { isSettled } from '../../../../core/camera';
import { FIELD, formatValue } from '../../../../core/recipe';
import { Body, Caption, Card, Column, Grow, Row, Strong } from '../../../components';

function Settings({ title, rows, listOf }) {
  const listed = rows.filter((row) => listOf(row).length > 0);
  if (listed.length === 0) return null;
  return (
    <Card role="group" aria-label={title}>
      <Strong>{title}</Strong>
      {listed.map((row) => (
        <Column key={row.slot} gap={4}>
          {rows.length > 1 && <Caption>{`C${row.slot} · ${row.name}`}</Caption>}
          {listOf(row).map(({ field, value }) => (
            <Row key={field} alignItems="baseline">
              <Caption flexShrink={0}>{FIELD[field].label}</Caption>
              <Grow>
                <Body figures textAlign="right">
                  {formatValue(field, value)}
                </Body>
              </Grow>
            </Row>
          ))}
        </Column>
      ))}
    </Card>
  );
}

/** With their values: what a send could not put in its slots, and what a read-back cannot vouch for. */
export default function SetByHand({ slots }) {
  const rows = slots.filter(isSettled);
  return (
    <>
      <Settings title="Set by hand" rows={rows} listOf={(row) => row.byHand} />
      <Settings title="Check in the camera’s menu" rows={rows} listOf={(row) => row.unconfirmed} />
    </>
  );
}
