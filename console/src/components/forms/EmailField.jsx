import { Form, Input } from 'antd';

const maxEmailLength = 254;

/** The `email`, as the first field of a dialog. The server validates its format. */
export function EmailField({ label }) {
  return (
    <Form.Item name="email" label={label} rules={[{ required: true }]}>
      <Input autoFocus inputMode="email" autoComplete="off" maxLength={maxEmailLength} />
    </Form.Item>
  );
}
