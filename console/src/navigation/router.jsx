import { Navigate, createBrowserRouter, replace } from 'react-router';
import { finishSignIn, signOut } from '../api/signInFlow';
import { FullPageSpinner } from '../components/layout/FullPageSpinner';
import { useAuth } from '../context/AuthContext';
import { RenderErrorScreen } from '../screens/error/RenderErrorScreen';
import { UnavailablePageScreen } from '../screens/error/UnavailablePageScreen';
import { SignInFailedScreen } from '../screens/signIn/SignInFailedScreen';
import { getMenuPages, pages } from './pages';
import { StaffGate } from './StaffGate';

const screenLoaders = import.meta.glob([
  '../screens/*/*Screen.jsx',
  '!../screens/{error,signIn}/*',
]);

function RoleGate({ roles, children }) {
  const { user } = useAuth();
  return roles.includes(user.role) ? children : <UnavailablePageScreen reason="forbidden" />;
}

function StartPageRedirect() {
  const [startPage] = getMenuPages(useAuth().user.role);
  return <Navigate to={startPage.path} replace />;
}

function createPageRoute({ path, screen, roles, menuPath = path.split('/')[0] }) {
  async function loadScreen() {
    // If `lazy` rejects on the first page of a visit, the router renders nothing.
    const screenModule = await screenLoaders[`../screens/${screen}.jsx`]().catch(() => null);
    if (!screenModule) return { element: <RenderErrorScreen /> };

    const Screen = screenModule[screen.split('/').at(-1)];
    return {
      element: (
        <RoleGate roles={roles}>
          <Screen />
        </RoleGate>
      ),
    };
  }
  return { path, handle: { menuPath }, lazy: loadScreen, ErrorBoundary: RenderErrorScreen };
}

async function loadCallback({ request }) {
  const returnPath = await finishSignIn(new URL(request.url).searchParams);
  // The router would take a path that starts with two slashes for another host.
  return replace(returnPath.replace(/^\/+/, '/'));
}

/** Signing out is a navigation, so that a page with unsaved changes can ask first. */
async function loadSignOut() {
  await signOut();
  return replace('/');
}

export const router = createBrowserRouter(
  [
    {
      HydrateFallback: FullPageSpinner,
      ErrorBoundary: RenderErrorScreen,
      children: [
        {
          path: 'callback',
          loader: loadCallback,
          element: null,
          ErrorBoundary: SignInFailedScreen,
        },
        { path: 'sign-out', loader: loadSignOut, element: null },
        {
          Component: StaffGate,
          children: [
            { index: true, Component: StartPageRedirect },
            ...pages.map(createPageRoute),
            { path: '*', element: <UnavailablePageScreen reason="notFound" /> },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
