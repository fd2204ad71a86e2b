import { fixLogOf } from "../recording/fixLog";
import { defineLocationTask } from "./locationTask";
import { openDiaryFile } from "@/db/diaryFile";

defineLocationTask(async (fixes) => fixLogOf(await openDiaryFile()).store(fixes));
