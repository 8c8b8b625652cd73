import { LogoutOutlined } from '@ant-design/icons';
import { Button, Flex, Tooltip } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link, useMatches, useNavigate } from 'react-router';
import { useAuth } from '../../context/AuthContext';
import { getMenuPages, menuGroups } from '../../navigation/pages';
import { Person } from '../ui';
import { Brand } from './Brand';
import { LanguageSwitch } from './LanguageSwitch';
import styles from './Sidebar.module.css';

export function Sidebar({ onNavigate }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const navigate = useNavigate();
  const currentPath = useMatches().at(-1).handle?.menuPath;
  const menuPages = getMenuPages(user.role);
  const groups = menuGroups.filter((group) => menuPages.some((page) => page.group === group));

  function renderLinks(group) {
    return menuPages
      .filter((page) => page.group === group)
      .map(({ path, icon: Icon }) => (
        <Link
          key={path}
          to={`/${path}`}
          aria-current={path === currentPath ? 'page' : undefined}
          className={styles.link}
          onClick={onNavigate}
        >
          <Icon aria-hidden className={styles.icon} />
          {t(`${path}:title`)}
        </Link>
      ));
  }

  return (
    <div className={styles.sidebar}>
      <div className={styles.brand}>
        <Brand />
      </div>
      <nav className={styles.menu} aria-label={t('menu')}>
        {renderLinks(undefined)}
        {groups.map((group) => (
          <div key={group}>
            <p className={styles.group}>{t(`menuGroups.${group}`)}</p>
            {renderLinks(group)}
          </div>
        ))}
      </nav>
      <LanguageSwitch block />
      <Flex className={styles.account} align="center" justify="space-between">
        <Person name={user.displayName} detail={t(`roles.${user.role}`)} />
        <Tooltip title={t('signOut')}>
          <Button
            type="text"
            aria-label={t('signOut')}
            icon={<LogoutOutlined />}
            onClick={() => navigate('/sign-out')}
          />
        </Tooltip>
      </Flex>
    </div>
  );
}
