import "./panel.css";

import { reinstall } from "../reinstall";
import { loadSampleDiary } from "../sampleDiary";
import { approvePurchase, refundPurchase } from "../standIns/billing";
import { addPhotos, clearPhotos } from "../standIns/photos/addedPhotos";
import { PHOTO_TYPES } from "../standIns/photos/formats";
import { useActivity } from "../state/activity";
import { usePhone } from "../state/phone";
import { Action, Choice, FileAction, Flag, Group, Reading } from "./controls";
import { WalkControls } from "./WalkControls";

function Status() {
  const { jobs, notice } = useActivity();
  if (jobs > 0) return <p data-testid="dev-busy">Working…</p>;
  if (notice) return <p data-testid={`dev-${notice.kind}`}>{notice.text}</p>;
  return <p>These switches play the phone’s part. Nothing leaves this browser.</p>;
}

/** Its wording avoids the app's own labels, so that a search for one finds only the app's. */
export function ControlPanel() {
  const { purchase, hasSamples } = usePhone();
  return (
    <aside className="panel" lang="en" aria-labelledby="panel-title" data-testid="dev-panel">
      <h1 id="panel-title">Control panel</h1>
      <div className="panel-status" aria-live="polite">
        <Status />
      </div>
      <div className="panel-groups">
        <Group title="Camera roll">
          <Choice name="photo-access" label="Permission" />
          <Choice name="library-size" label="Contents" />
          <Flag name="refuse-save" label="Refuse add-only permission" />
          <div className="panel-actions">
            <FileAction
              name="add-photos"
              label="Import files…"
              accept={PHOTO_TYPES}
              multiple
              job={addPhotos}
            />
            <Action name="clear-photos" label="Empty it" job={clearPhotos} />
            {!hasSamples && (
              <Action
                name="add-samples"
                label="Import samples"
                job={() => usePhone.setState({ hasSamples: true })}
              />
            )}
          </div>
        </Group>
        <WalkControls />
        <Group title="Device">
          <Choice name="size" label="Screen" />
          <Choice name="language" label="Locale" />
          <Flag name="offline" label="Flight mode" />
        </Group>
        <Group title="Billing">
          <Choice name="store" label="The sheet" />
          <Reading name="purchase-state" label="On the account" value={purchase} />
          <div className="panel-actions">
            <Action
              name="approve"
              label="Let it through"
              job={approvePurchase}
              disabled={purchase !== "pending"}
            />
            <Action
              name="refund"
              label="Refund"
              job={refundPurchase}
              disabled={purchase !== "owned"}
            />
          </div>
        </Group>
        <Group title="Faults">
          <Flag name="fail-start" label="GPS fails once, when turned on" />
          <Flag name="no-fix" label="GPS finds no fix" />
          <Flag name="slow-names" label="The geocoder is slow" />
          <Flag name="fail-renders" label="Renders fail until switched off" />
          <Flag name="disk-full" label="The disk is full" />
          <Flag name="fail-clear" label="Wiping the data fails once" />
        </Group>
        <Group title="Installation">
          <Choice name="diary-size" label="Sample diary" />
          <div className="panel-actions">
            <Action name="load-diary" label="Load a sample diary" job={loadSampleDiary} />
            <Action name="reinstall" label="Reinstall" job={reinstall} />
          </div>
          <p>A reinstall keeps the camera roll and what was bought.</p>
        </Group>
      </div>
    </aside>
  );
}
