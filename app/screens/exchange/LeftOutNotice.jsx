import { counted } from '../../../core/counted';
import { Notice } from '../../components';
import { describeLeftOut } from './wording';

export default function LeftOutNotice({ leftOut = [] }) {
  if (leftOut.length === 0) return null;
  return (
    <Notice tone="warning" title={`Left out: ${counted(leftOut.length, 'item')}`} text={describeLeftOut(leftOut)} />
  );
}
