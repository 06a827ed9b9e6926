import { Fragment } from "react";

import { DividerLine, InlineNotice, ListRow, SectionHeading, SurfaceCard } from "@/components";
import { formatByteCount } from "@/domain/countFormat";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedDeviceQuery } from "@/hooks/useFocusedDeviceQuery";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { LowStorageNotice } from "@/screens/shared/sync/LowStorageNotice";
import { selectFreeByteCount } from "@/store/device";
import { selectProjects } from "@/store/projects/projectsSlice";
import { measureStorage } from "@/store/projects/storageThunks";

import { DownloadedProjectRow } from "./DownloadedProjectRow";

export function StorageSection() {
  // Measuring reads every project, so it must not follow each sync while the tab is hidden.
  const { data: byteCounts, failure, reload } = useFocusedDeviceQuery(measureStorage);
  const freeByteCount = useAppSelector(selectFreeByteCount);
  const projects = useFocusedSelector(selectProjects).filter(
    (project) => project.download_state !== "not_downloaded",
  );
  const usedByteCount =
    byteCounts && [...byteCounts.values()].reduce((sum, count) => sum + count, 0);

  return (
    <>
      <SectionHeading
        title="Storage"
        detail={freeByteCount === null ? undefined : `${formatByteCount(freeByteCount)} free`}
      />
      <LowStorageNotice />
      {failure && (
        <InlineNotice
          tone="danger"
          message="Storage use could not be measured."
          action={{ label: "Try again", onPress: reload }}
        />
      )}
      <SurfaceCard isFlush>
        <ListRow
          title="Downloaded projects"
          subtitle={
            projects.length === 0
              ? "None yet. Download one from Projects to work offline."
              : undefined
          }
          icon="hard-drive"
          value={usedByteCount ? formatByteCount(usedByteCount) : undefined}
        />
        {projects.map((project) => (
          <Fragment key={project.id}>
            <DividerLine />
            <DownloadedProjectRow project={project} byteCount={byteCounts?.get(project.id)} />
          </Fragment>
        ))}
      </SurfaceCard>
    </>
  );
}
