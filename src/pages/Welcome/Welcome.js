import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailForm } from './EmailForm';
import { Greeting } from './Greeting';

export function Welcome() {
  const [email, setEmail] = useState('');
  const [isSent, setIsSent] = useState(false);

  if (isSent) return <CodeStep email={email.trim()} onBack={() => setIsSent(false)} />;
  return (
    <Greeting>
      <EmailForm email={email} onChange={setEmail} onSent={() => setIsSent(true)} />
    </Greeting>
  );
}
