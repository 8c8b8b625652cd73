import { MenuOutlined } from '@ant-design/icons';
import { Button, Drawer } from 'antd';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useNavigation } from 'react-router';
import { Brand } from './Brand';
import styles from './ConsoleLayout.module.css';
import { Sidebar } from './Sidebar';

/** The router gives every full page load the key `default`, so those would share one position. */
const getScrollKey = ({ key, pathname }) => (key === 'default' ? pathname : key);

/** The frame of every page. A page's top-level elements are stacked with a gap between them. */
export function ConsoleLayout() {
  const { t } = useTranslation();
  const isLoadingPage = useNavigation().state === 'loading';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mainRef = useRef(null);

  function focusContent() {
    mainRef.current.focus({ preventScroll: true });
  }

  return (
    <div className={styles.layout}>
      <Button type="primary" className={styles.skipLink} onClick={focusContent}>
        {t('skipToContent')}
      </Button>
      {isLoadingPage && <div className={styles.progress} role="status" aria-label={t('loading')} />}
      <aside className={styles.sidebar}>
        <Sidebar onNavigate={focusContent} />
      </aside>
      <div className={styles.topBar}>
        <Brand />
        <Button
          size="large"
          type="text"
          aria-label={t('openMenu')}
          icon={<MenuOutlined />}
          onClick={() => setIsMenuOpen(true)}
        />
      </div>
      <Drawer
        placement="left"
        size={260}
        closable={false}
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        styles={{ body: { padding: 0 } }}
      >
        <Sidebar onNavigate={() => setIsMenuOpen(false)} />
      </Drawer>
      <main ref={mainRef} tabIndex={-1} className={styles.main}>
        <Outlet />
      </main>
      <ScrollRestoration getKey={getScrollKey} />
    </div>
  );
}
