import { SLOT_STATUS } from '../../../../core/camera';
import { Body, Caption, Card, Column, Grow, Icon, Row, Strong } from '../../../components';
import { MARKS } from './TransferPicture';
import { describeDifference, describeLeftOut } from '../wording';

// What can be set by hand has a list of its own.
const detailsOf = ({ differences, leftOut, byHand }) => [
  ...differences.map(describeDifference),
  ...leftOut.filter(({ field }) => !byHand.some((setting) => setting.field === field)).map(describeLeftOut),
];

/** What the read-back found in each slot. One slot with nothing to add needs no list. */
export default function SlotReport({ slots }) {
  if (slots.length < 2 && slots.flatMap(detailsOf).length === 0) return null;
  return (
    <Card role="list" aria-label="Report">
      {slots.map((row) => (
        <Column key={row.slot} role="listitem" gap={2}>
          <Row>
            <Strong figures width={26} flexShrink={0}>{`C${row.slot}`}</Strong>
            <Grow>
              <Body numberOfLines={1}>{row.name || 'No name'}</Body>
            </Grow>
            <Caption maxWidth="45%" textAlign="right">
              {SLOT_STATUS[row.status]}
            </Caption>
            <Icon name={MARKS[row.status].icon} size={18} color={MARKS[row.status].color} />
          </Row>
          {detailsOf(row).map((line) => (
            <Caption key={line} paddingLeft={34}>
              {line}
            </Caption>
          ))}
        </Column>
      ))}
    </Card>
  );
}
