import { z } from "zod";

import { WORK_TYPES } from "@/domain/entities";
import { createTextSchema } from "@/domain/textSchemas";

export const projectFormSchema = z.object({
  name: createTextSchema().min(1, "Enter a name for the project."),
  site: createTextSchema(),
  work_type: z.enum(WORK_TYPES),
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;
