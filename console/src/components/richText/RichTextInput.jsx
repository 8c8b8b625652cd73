import { PictureOutlined } from '@ant-design/icons';
import { Button, Flex, Input, Tooltip, Upload } from 'antd';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadFigure } from '../../api/questionApi';
import { limits } from '../../domain/question';
import { useFeedback } from '../../hooks/useFeedback';
import { useUpload } from '../../hooks/useUpload';

const figureTypes = 'image/png,image/jpeg,image/gif,image/webp';

/**
 * A text area that inserts a chosen or pasted image at the cursor. It calls `onChange(text)`, so it
 * also works inside a named Form.Item. Other props go to Input.TextArea.
 */
export function RichTextInput({ label, value = '', onChange, minRows = 2, ...textAreaProps }) {
  const { t } = useTranslation('questions');
  const { showError } = useFeedback();
  const inputRef = useRef(null);
  const upload = useUpload(uploadFigure);
  // The form may change during an upload, so the figure goes through the newest `onChange`.
  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });

  function insertFigure({ url }) {
    const { value: text, selectionEnd } = inputRef.current.resizableTextArea.textArea;
    const markup = `![${t('richText.figure')}](${url})`;
    onChangeRef.current(text.slice(0, selectionEnd) + markup + text.slice(selectionEnd));
  }

  function startUpload(file) {
    upload.start(file, { onSuccess: insertFigure, onError: showError });
    return Upload.LIST_IGNORE;
  }

  function handlePaste({ clipboardData }) {
    // Word and Excel put a picture of copied text on the clipboard beside the text.
    const isImageOnly = clipboardData.files.length > 0 && !clipboardData.getData('text/plain');
    if (isImageOnly) startUpload(clipboardData.files[0]);
  }

  return (
    <Flex gap={4} flex={1} align="start">
      <Input.TextArea
        ref={inputRef}
        aria-label={label}
        autoSize={{ minRows, maxRows: 16 }}
        maxLength={limits.maxTextLength}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onPaste={handlePaste}
        {...textAreaProps}
      />
      <Upload accept={figureTypes} showUploadList={false} beforeUpload={startUpload}>
        <Tooltip title={t('richText.insertImage')}>
          <Button
            type="text"
            aria-label={t('richText.insertImageInto', { label })}
            icon={<PictureOutlined />}
            loading={upload.isPending}
          />
        </Tooltip>
      </Upload>
    </Flex>
  );
}
