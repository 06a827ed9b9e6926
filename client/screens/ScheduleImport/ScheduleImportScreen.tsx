import { useState } from "react";

import { useToast } from "@/components";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { PickedDocument } from "@/lib/device/adapters";
import type { AppScreenProps } from "@/navigation/routes";
import { pickScheduleFile, type ScheduleOptions } from "@/store/scheduleImportApi";

import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from "./describeImport";
import { FileStep } from "./FileStep";
import { ImportSteps } from "./ImportSteps";

export function ScheduleImportScreen({ route }: AppScreenProps<"ScheduleImport">) {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [file, setFile] = useState<PickedDocument | null>(null);
  const [pickCount, setPickCount] = useState(0);
  const [options, setOptions] = useState<ScheduleOptions>({
    kind: "equipment",
    default_parent: "",
  });

  function acceptFile(pickedFile: PickedDocument | null) {
    if (!pickedFile) return;
    if ((pickedFile.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) {
      showToast({
        tone: "danger",
        message: `A schedule file can be up to ${MAX_FILE_MEGABYTES} MB.`,
      });
      return;
    }
    // The other options describe the previous file.
    const { kind, template_id, default_parent } = options;
    setOptions({ kind, template_id, default_parent });
    setFile(pickedFile);
    setPickCount(pickCount + 1);
  }

  function handlePickFile() {
    dispatch(pickScheduleFile).then(acceptFile, () =>
      showToast({ tone: "danger", message: "That file couldn’t be opened. Choose it again." }),
    );
  }

  if (!file) return <FileStep projectId={projectId} onPickFile={handlePickFile} />;
  return (
    <ImportSteps
      key={pickCount}
      projectId={projectId}
      file={file}
      options={options}
      onChangeOptions={setOptions}
      onPickFile={handlePickFile}
    />
  );
}
