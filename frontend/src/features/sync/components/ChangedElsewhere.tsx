import { Notice } from '@/components/ui';

/** For an open form whose row another device has saved meanwhile. */
export function ChangedElsewhere({ title, onShow }: { title: string; onShow: () => void }) {
  return (
    <Notice
      tone="caution"
      title={title}
      message="If you save, both changes are kept. Where they clash, you choose."
      action={{ label: 'Drop my edits and show it', onPress: onShow }}
    />
  );
}
