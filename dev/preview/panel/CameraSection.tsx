import { useEffect, useState, type ReactNode } from 'react';
import type { PreviewPhone } from '../createPreviewPhone';
import { CAMERA_SUBJECTS } from '../PreviewCamera';
import { Select } from './fields';

const FILE_OPTION = 'Your file';

export function CameraSection({
  camera,
}: Pick<PreviewPhone, 'camera'>): ReactNode {
  const [option, setOption] = useState(CAMERA_SUBJECTS[0]);
  const [file, setFile] = useState<File>();

  useEffect(
    () => camera.setSubject(file && option === FILE_OPTION ? file : option),
    [camera, file, option],
  );

  function selectFile(selectedFile: File | undefined): void {
    setFile(selectedFile);
    setOption(selectedFile ? FILE_OPTION : CAMERA_SUBJECTS[0]);
  }

  return (
    <section>
      <h2>Camera</h2>
      <Select
        label="Aimed at"
        options={file ? [...CAMERA_SUBJECTS, FILE_OPTION] : CAMERA_SUBJECTS}
        value={option}
        onChange={setOption}
      />
      <input
        type="file"
        aria-label={FILE_OPTION}
        onChange={(event) => selectFile(event.target.files?.[0])}
      />
    </section>
  );
}
