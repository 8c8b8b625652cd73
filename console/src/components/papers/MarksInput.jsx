import { InputNumber } from 'antd';

/** A positive number of marks. Props go to InputNumber. */
export function MarksInput(props) {
  return (
    <InputNumber min={0.01} max={1000} controls={false} style={{ width: '100%' }} {...props} />
  );
}
