import { fixedToken, fixedUser } from './fixtures';

export const accountRoutes = {
  createState: () => ({ user: { ...fixedUser }, isSessionValid: true, isAccountDeleted: false }),
  publicRoutes: ['POST /auth/session'],
  handlers: {
    'POST /auth/session': ({ state }) => {
      state.isSessionValid = true;
      return { token: fixedToken, user: state.user };
    },
    'DELETE /auth/session': ({ state }) => {
      state.isSessionValid = false;
    },
    'GET /me': ({ state }) => state.user,
    'PATCH /me': ({ state, body }) => Object.assign(state.user, body),
    'DELETE /me': ({ state }) => {
      state.isAccountDeleted = true;
    },
  },
};
