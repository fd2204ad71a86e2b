import {
  chooseWalk,
  deliverFixes,
  deliverRest,
  useProgress,
  useUpdates,
  useWalk,
} from "../standIns/location/replay";
import { useActivity } from "../state/activity";
import { Action, Choice, FileAction, Group, Reading } from "./controls";

export function WalkControls() {
  const isOn = useUpdates(({ request }) => request !== null);
  const busy = useActivity(({ jobs }) => jobs > 0);
  const delivered = useProgress((progress) => progress.delivered);
  const { fileName, fixes } = useWalk();
  const cannotPlay = !isOn || busy;
  return (
    <Group title="GPS">
      <Choice name="location-access" label="Permission" />
      <Choice name="pace" label="Pace" />
      <Reading name="location-state" label="Updates" value={isOn ? "on" : "off"} />
      <Reading
        name="walk-state"
        label="Replay"
        value={`${fileName ?? "Scripted"}, fix ${delivered} / ${fixes.length}`}
      />
      <div className="panel-actions">
        <Action name="play-walk" label="Play all" job={deliverRest} disabled={cannotPlay} />
        <Action
          name="step-walk"
          label="One fix"
          job={() => deliverFixes(1)}
          disabled={cannotPlay}
        />
        <FileAction
          name="add-gpx"
          label="Use a GPX…"
          accept=".gpx"
          job={([file]) => chooseWalk(file)}
        />
        {fileName && <Action name="clear-gpx" label="Drop the GPX" job={() => chooseWalk()} />}
      </div>
    </Group>
  );
}
