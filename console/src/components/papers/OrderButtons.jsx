import { ArrowDownOutlined, ArrowUpOutlined, DeleteOutlined } from '@ant-design/icons';
import { Button, Flex } from 'antd';
import { useTranslation } from 'react-i18next';

/** Moves or removes entry `index` of a Form.List with `count` entries and these `operations`. */
export function OrderButtons({ name, index, count, operations }) {
  const { t } = useTranslation('papers');
  return (
    <Flex>
      <Button
        type="text"
        icon={<ArrowUpOutlined />}
        aria-label={t('moveUp', { name })}
        disabled={index === 0}
        onClick={() => operations.move(index, index - 1)}
      />
      <Button
        type="text"
        icon={<ArrowDownOutlined />}
        aria-label={t('moveDown', { name })}
        disabled={index === count - 1}
        onClick={() => operations.move(index, index + 1)}
      />
      <Button
        type="text"
        icon={<DeleteOutlined />}
        aria-label={t('remove', { name })}
        onClick={() => operations.remove(index)}
      />
    </Flex>
  );
}
