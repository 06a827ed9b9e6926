import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import {
  ConnectivityNotice,
  DetailHeader,
  EmptyListMessage,
  IconButton,
  InlineNotice,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  useThemeTokens,
} from "@/components";
import { spaceScale } from "@/constants";
import { PROJECT_STATUS_LABELS } from "@/domain/labels";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { selectIsOnline } from "@/store/device";
import { selectProject } from "@/store/projects/projectsSlice";
import { useGetReviewInfiniteQuery, type ReviewFilter } from "@/store/review/reviewApi";

import { ReturnSheet } from "./ReturnSheet";
import { ReviewActions } from "./ReviewActions";
import { REVIEW_FILTERS } from "./reviewFilters";
import { ReviewList } from "./ReviewList";
import { ReviewOverview } from "./ReviewOverview";
import { ShareSheet } from "./ShareSheet";

export function ReviewScreen({ navigation, route }: AppScreenProps<"Review">) {
  const { projectId } = route.params;
  const { colors } = useThemeTokens();
  const isOnline = useAppSelector(selectIsOnline);
  const listedProject = useAppSelector((state) => selectProject(state, projectId));
  const [filter, setFilter] = useState<ReviewFilter>("all");
  const [openSheet, setOpenSheet] = useState<"return" | "share" | null>(null);
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetReviewInfiniteQuery({ projectId, filter });
  // While another filter loads, data still holds the previous one's project and counts.
  const firstPage = data?.pages[0];
  const project = firstPage?.project ?? listedProject;
  const items = currentData?.pages.flatMap((page) => page.items) ?? [];

  function handleEndReached() {
    if (hasNextPage && !error) void fetchNextPage();
  }

  function renderPendingState() {
    if (!error) return <LoadingSkeleton accessibilityLabel="Loading the readings" />;
    return (
      <RetryMessage
        title={isOnline ? "The readings didn’t load" : "Connect to review"}
        message={isOnline ? describeError(error) : "Review shows what is on the server."}
        isOffline={!isOnline}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }

  function renderListFooter() {
    if (!currentData) return renderPendingState();
    if (items.length === 0) return <EmptyListMessage {...REVIEW_FILTERS[filter].emptyMessage} />;
    if (!hasNextPage) return null;
    return error && !isFetching ? (
      <InlineNotice
        tone="warning"
        message="The next readings didn’t load."
        action={{ label: "Load more", onPress: fetchNextPage }}
        style={styles.listFooter}
      />
    ) : (
      <ActivityIndicator
        accessibilityLabel="Loading more readings"
        color={colors.textMuted}
        style={styles.listFooter}
      />
    );
  }

  function renderConnectionNotice() {
    if (!currentData) return null;
    const message = "These readings may be out of date.";
    if (!isOnline) return <ConnectivityNotice isOnline={false} message={message} />;
    const action = { label: "Try again", onPress: refetch };
    return error && <InlineNotice tone="warning" message={message} action={action} />;
  }

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title="Review"
          subtitle={project && `${project.name} · ${PROJECT_STATUS_LABELS[project.status]}`}
          onLeadingPress={() => navigation.goBack()}
          actions={
            firstPage && (
              <IconButton
                icon="share"
                accessibilityLabel="Share"
                onPress={() => setOpenSheet("share")}
              />
            )
          }
        />
      }
      footer={
        firstPage && (
          <ReviewActions
            page={firstPage}
            onReturn={() => setOpenSheet("return")}
            onShare={() => setOpenSheet("share")}
          />
        )
      }
    >
      {firstPage ? (
        <ReviewList
          project={firstPage.project}
          filter={filter}
          items={items}
          header={
            <ReviewOverview
              page={firstPage}
              filter={filter}
              onFilterChange={setFilter}
              connectionNotice={renderConnectionNotice()}
            />
          }
          footer={renderListFooter()}
          onEndReached={handleEndReached}
          onRefresh={refetch}
        />
      ) : (
        renderPendingState()
      )}
      {openSheet === "return" && (
        <ReturnSheet projectId={projectId} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "share" && firstPage && (
        <ShareSheet project={firstPage.project} onClose={() => setOpenSheet(null)} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  listFooter: { marginHorizontal: spaceScale.lg, marginTop: spaceScale.lg },
});
