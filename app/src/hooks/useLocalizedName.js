export { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
