import { DatePicker, Form } from 'antd';

/** A required date and time, whose value is a Day.js object. */
export function DateTimeField({ name, label }) {
  return (
    <Form.Item name={name} label={label} rules={[{ required: true }]}>
      <DatePicker
        showTime
        format="YYYY-MM-DD HH:mm"
        needConfirm={false}
        style={{ width: '100%' }}
      />
    </Form.Item>
  );
}
