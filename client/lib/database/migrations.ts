import type { ConnectionQueue } from "./connectionQueue";

// Records are stored as JSON in the shape of their TypeScript type. A field also has a column only
// where a query needs it. Server copies have no foreign key to each other, because a pull can
// deliver a child before its parent.
const INITIAL_SCHEMA = `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  CREATE TABLE users (id TEXT PRIMARY KEY, display_name TEXT NOT NULL) STRICT;

  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    is_accessible INTEGER NOT NULL DEFAULT 1,
    download_state TEXT NOT NULL DEFAULT 'not_downloaded',
    cursor TEXT,
    last_synced_at TEXT,
    submit_refusal TEXT,
    -- Triggers maintain the counts below.
    item_count INTEGER NOT NULL DEFAULT 0,
    complete_count INTEGER NOT NULL DEFAULT 0,
    flagged_count INTEGER NOT NULL DEFAULT 0,
    open_deficiency_count INTEGER NOT NULL DEFAULT 0,
    unsynced_count INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- Downloads that the device has removed and not yet reported to the server.
  CREATE TABLE project_releases (project_id TEXT PRIMARY KEY) STRICT;

  CREATE TABLE template_versions (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;

  CREATE TABLE catalogue_templates (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;

  CREATE TABLE project_templates (
    project_id TEXT NOT NULL REFERENCES projects,
    template_id TEXT NOT NULL,
    pinned_version_id TEXT NOT NULL REFERENCES template_versions,
    -- NULL until the server knows that the project uses the template.
    server_version_id TEXT REFERENCES template_versions,
    PRIMARY KEY (project_id, template_id)
  ) STRICT;

  CREATE TABLE node_copies (
    project_id TEXT NOT NULL,
    node_id TEXT NOT NULL,
    server_rev INTEGER NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (project_id, node_id)
  ) STRICT;

  CREATE TABLE response_copies (
    project_id TEXT NOT NULL,
    node_id TEXT NOT NULL,
    step_key TEXT NOT NULL,
    server_rev INTEGER NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (project_id, node_id, step_key)
  ) STRICT;

  -- The latest unbroken series of this device's own revisions of a response: it took the response
  -- from first_rev (0 if it created it) to last_rev.
  CREATE TABLE own_revision_ranges (
    project_id TEXT NOT NULL,
    node_id TEXT NOT NULL,
    step_key TEXT NOT NULL,
    first_rev INTEGER NOT NULL,
    last_rev INTEGER NOT NULL,
    PRIMARY KEY (project_id, node_id, step_key)
  ) STRICT, WITHOUT ROWID;

  -- Photos that were removed before their upload, and that a server revision may refer to.
  CREATE TABLE cancelled_uploads (
    project_id TEXT NOT NULL,
    photo_id TEXT NOT NULL,
    node_id TEXT NOT NULL,
    step_key TEXT NOT NULL,
    PRIMARY KEY (project_id, photo_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE sync_items (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    project_id TEXT NOT NULL REFERENCES projects,
    entity TEXT NOT NULL,
    node_id TEXT,
    step_key TEXT,
    payload TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    last_error TEXT
  ) STRICT;
  CREATE INDEX sync_items_by_target ON sync_items (project_id, entity, node_id);
  CREATE INDEX sync_items_by_state ON sync_items (project_id, state);

  CREATE TRIGGER count_inserted_sync_item AFTER INSERT ON sync_items BEGIN
    UPDATE projects SET unsynced_count = unsynced_count + 1 WHERE id = NEW.project_id;
  END;
  CREATE TRIGGER count_deleted_sync_item AFTER DELETE ON sync_items BEGIN
    UPDATE projects SET unsynced_count = unsynced_count - 1 WHERE id = OLD.project_id;
  END;

  -- One row for each displayed node that has a template and is not deleted.
  CREATE TABLE node_progress (
    project_id TEXT NOT NULL,
    node_id TEXT NOT NULL,
    is_complete INTEGER NOT NULL,
    is_flagged INTEGER NOT NULL,
    open_deficiency_count INTEGER NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (project_id, node_id)
  ) STRICT;

  CREATE TRIGGER count_inserted_progress AFTER INSERT ON node_progress BEGIN
    UPDATE projects SET
      item_count = item_count + 1,
      complete_count = complete_count + NEW.is_complete,
      flagged_count = flagged_count + NEW.is_flagged,
      open_deficiency_count = open_deficiency_count + NEW.open_deficiency_count
    WHERE id = NEW.project_id;
  END;
  CREATE TRIGGER count_updated_progress AFTER UPDATE ON node_progress BEGIN
    UPDATE projects SET
      complete_count = complete_count + NEW.is_complete - OLD.is_complete,
      flagged_count = flagged_count + NEW.is_flagged - OLD.is_flagged,
      open_deficiency_count =
        open_deficiency_count + NEW.open_deficiency_count - OLD.open_deficiency_count
    WHERE id = NEW.project_id;
  END;
  CREATE TRIGGER count_deleted_progress AFTER DELETE ON node_progress BEGIN
    UPDATE projects SET
      item_count = item_count - 1,
      complete_count = complete_count - OLD.is_complete,
      flagged_count = flagged_count - OLD.is_flagged,
      open_deficiency_count = open_deficiency_count - OLD.open_deficiency_count
    WHERE id = OLD.project_id;
  END;
`;

/** Append only: PRAGMA user_version holds the number of migrations that a database has had. */
const MIGRATIONS = [INITIAL_SCHEMA];

export function migrateDatabase(queue: ConnectionQueue): Promise<void> {
  return queue.transaction(async (sql) => {
    const [row] = await sql.getAll<{ user_version: number }>("PRAGMA user_version", []);
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
    }
    // A current database is not written, so that it also opens on a full disk.
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await sql.execute(migration);
    await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
