import { LinkAfterSignIn } from '@/features/navigation/components/LinkAfterSignIn';
import { RootFrame } from '@/features/navigation/components/RootFrame';
import { RootNavigator } from '@/features/navigation/components/RootNavigator';
import { SessionProvider } from '@/providers/SessionProvider';

export default function RootLayout() {
  return (
    <RootFrame>
      <SessionProvider>
        <RootNavigator />
        <LinkAfterSignIn />
      </SessionProvider>
    </RootFrame>
  );
}
