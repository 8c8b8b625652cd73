import { MoreOutlined } from '@ant-design/icons';
import { Button, Dropdown } from 'antd';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** The actions of the table row called `name`. `items` are Ant Design menu items. */
export function RowMenu({ name, items }) {
  const { t } = useTranslation();
  const buttonRef = useRef(null);

  function handleChoice({ domEvent }) {
    // Otherwise the same Enter would also press whichever button has the focus next.
    domEvent.preventDefault();
    // A dialog returns the focus to the element that had it, and the menu item is gone by then.
    buttonRef.current.focus();
  }

  const menu = { items, onClick: handleChoice };
  return (
    <Dropdown autoFocus menu={menu} trigger={['click']} placement="bottomRight">
      <Button
        ref={buttonRef}
        type="text"
        aria-haspopup="menu"
        aria-label={t('actionsFor', { name })}
        icon={<MoreOutlined />}
      />
    </Dropdown>
  );
}
