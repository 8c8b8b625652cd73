import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocation } from 'react-router';
import { createQueryClient } from '../api/queryClient';
import { ConsoleLayout } from '../components/layout/ConsoleLayout';
import { FullPageSpinner } from '../components/layout/FullPageSpinner';
import { SessionExpiredDialog } from '../components/layout/SessionExpiredDialog';
import { useAuth } from '../context/AuthContext';
import { AccountErrorScreen } from '../screens/signIn/AccountErrorScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StudentAccountScreen } from '../screens/signIn/StudentAccountScreen';

/** Shows the console to signed-in staff, and the fitting entry page to everyone else. */
export function StaffGate() {
  const { token, user, userQuery, isExpired } = useAuth();
  const { pathname, search } = useLocation();
  if (!token || (isExpired && !user)) return <SignInScreen returnPath={pathname + search} />;
  if (!user && userQuery.isError) return <AccountErrorScreen userQuery={userQuery} />;
  if (!user) return <FullPageSpinner />;
  if (user.role === 'student') return <StudentAccountScreen user={user} />;
  return <StaffSession key={user.id} isExpired={isExpired} />;
}

/** Holds the query cache of one user, so that the next user never sees it. */
function StaffSession({ isExpired }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ConsoleLayout />
      <SessionExpiredDialog isOpen={isExpired} />
    </QueryClientProvider>
  );
}
