import { useState } from 'react';

import { useSession } from '@/providers/use-session';
import { saveServer } from '@/services/session/server-address';

import { AuthLayout } from '../components/AuthLayout';
import { CodeFlow } from '../components/CodeFlow';
import { InterruptionNotice } from '../components/InterruptionNotice';
import { PasswordForm } from '../components/PasswordForm';
import { ServerChoice } from '../components/ServerChoice';
import type { Way } from '../ways';

export function SignInScreen() {
  const session = useSession();
  const interruption = session.status === 'signed-out' ? session.interruption : undefined;
  const [{ way, email }, setChoice] = useState<{ way: Way; email: string }>({
    way: 'signIn',
    email: interruption?.reason === 'expired' ? interruption.email : '',
  });
  const shared = { email, onSwitch: (way: Way, email: string) => setChoice({ way, email }) };

  return (
    <AuthLayout>
      {interruption && <InterruptionNotice interruption={interruption} />}
      {way === 'signIn' || way === 'signUp' ? (
        <PasswordForm key={way} way={way} {...shared} />
      ) : (
        <CodeFlow key={way} way={way} {...shared} />
      )}
      {saveServer && <ServerChoice />}
    </AuthLayout>
  );
}
