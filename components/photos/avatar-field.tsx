import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Button, IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { AvatarUpload } from '@/hooks/use-avatar-upload';
import { useWords } from '@/hooks/use-words';

import { PhotoSourceSheet } from './photo-source-sheet';

interface Props {
  person: { displayName: string; photoUrl: string | null };
  avatar: AvatarUpload;
}

export function AvatarField({ person, avatar }: Props): ReactNode {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  return (
    <Row gap="md">
      <Avatar person={person} size={64} />
      <Button
        grow
        compact
        needsNetwork
        kind="secondary"
        label={t(person.photoUrl ? 'photos.change' : 'photos.add')}
        busy={avatar.busy}
        onPress={() => setChoosing(true)}
      />
      {(person.photoUrl !== null || avatar.busy) && (
        <IconButton
          icon="trash-can-outline"
          color="icon"
          label={t('photos.removeAvatar')}
          onPress={avatar.remove}
        />
      )}
      {choosing && <PhotoSourceSheet onPick={avatar.pick} onClose={() => setChoosing(false)} />}
    </Row>
  );
}
