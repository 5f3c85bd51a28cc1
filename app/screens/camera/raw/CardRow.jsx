import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { ListRow } from '../../../components';
import { cardThumbnail } from '../../../stores/raw';
import { formatSize } from './formatSize';
import Picture from './Picture';

export default function CardRow({ raw, onPress }) {
  const [thumbnail, setThumbnail] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    // The row works without its picture.
    const loading = cardThumbnail(raw, controller.signal).catch(() => null);
    loading.then((file) => controller.signal.aborted || setThumbnail({ raw, uri: file?.uri }));
    return () => {
      controller.abort();
      loading.then((file) => file?.discard());
    };
  }, [raw]);

  const shotAt = parseISO(raw.capturedAt);
  return (
    <ListRow
      label={raw.name}
      detail={[isValid(shotAt) && format(shotAt, 'PP p'), formatSize(raw.size)].filter(Boolean).join(' · ')}
      leading={<Picture uri={thumbnail?.raw === raw ? thumbnail.uri : null} width={72} />}
      onPress={onPress}
    />
  );
}
