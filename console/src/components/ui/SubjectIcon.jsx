import {
  BankOutlined,
  CodeOutlined,
  FunctionOutlined,
  ReadOutlined,
  TranslationOutlined,
} from '@ant-design/icons';
import { getSubjectAppearance } from '@ashore/common/styles/subjects.js';
import { IconCircle } from './IconCircle';

const icons = {
  politics: BankOutlined,
  english: TranslationOutlined,
  maths: FunctionOutlined,
  'cs-408': CodeOutlined,
};

export function SubjectIcon({ code, size }) {
  const Icon = icons[code] ?? ReadOutlined;
  return (
    <IconCircle tone={getSubjectAppearance(code).tone} size={size}>
      <Icon />
    </IconCircle>
  );
}
