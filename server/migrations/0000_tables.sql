CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid,
	"worker_id" uuid NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"previous_status" text,
	"match_score" integer NOT NULL,
	"was_match" boolean DEFAULT false NOT NULL,
	"seen_by_employer" boolean DEFAULT false NOT NULL,
	"note" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"applied_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"outcome" text,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "contacts_job_id_id_pk" PRIMARY KEY("job_id","id")
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "employers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"type" text DEFAULT 'business' NOT NULL,
	"business_name" text,
	"city" text DEFAULT '' NOT NULL,
	"notify_applicants" boolean DEFAULT true NOT NULL,
	"notify_matches" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "employers_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"employer_id" uuid NOT NULL,
	"category" text NOT NULL,
	"custom_role" text,
	"title" text NOT NULL,
	"headcount" integer NOT NULL,
	"job_type" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"days" integer[] NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"pay_amount" integer NOT NULL,
	"pay_unit" text NOT NULL,
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"description" text,
	"status" text DEFAULT 'draft' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_bars" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"city_id" text NOT NULL,
	"monthly_pay" integer NOT NULL,
	"bar" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"score" smallint NOT NULL,
	"near" boolean NOT NULL,
	"distance_km" integer,
	"pay_gap" integer NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "matches_job_id_worker_id_pk" PRIMARY KEY("job_id","worker_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"employer_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"job_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"awaits_push" boolean DEFAULT false NOT NULL,
	"pushed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"employer_id" uuid NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"language" text NOT NULL,
	"registered_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"parent_hash" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"employer_id" uuid NOT NULL,
	"used_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "video_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"employer_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ask_counts" (
	"skill" text NOT NULL,
	"city_id" text NOT NULL,
	"monthly_pay" integer NOT NULL,
	"workers" integer NOT NULL,
	CONSTRAINT "ask_counts_skill_city_id_monthly_pay_pk" PRIMARY KEY("skill","city_id","monthly_pay")
);
--> statement-breakpoint
CREATE TABLE "locality_counts" (
	"city_id" text NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"workers" integer NOT NULL,
	CONSTRAINT "locality_counts_city_id_key_pk" PRIMARY KEY("city_id","key")
);
--> statement-breakpoint
CREATE TABLE "worker_reach" (
	"skill" text NOT NULL,
	"city_id" text NOT NULL,
	"home" boolean NOT NULL,
	"monthly_pay" integer NOT NULL,
	"worker_id" uuid NOT NULL,
	CONSTRAINT "worker_reach_skill_city_id_home_monthly_pay_worker_id_pk" PRIMARY KEY("skill","city_id","home","monthly_pay","worker_id")
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"skills" text[] NOT NULL,
	"experience_years" double precision NOT NULL,
	"expected_pay" integer NOT NULL,
	"expected_pay_unit" text NOT NULL,
	"monthly_pay" integer NOT NULL,
	"languages" text[] NOT NULL,
	"video_url" text,
	"video_duration_sec" integer,
	"active" boolean NOT NULL,
	"erased" boolean DEFAULT false NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_employer_id_employers_id_fk" FOREIGN KEY ("employer_id") REFERENCES "public"."employers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_bars" ADD CONSTRAINT "match_bars_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_employer_id_employers_id_fk" FOREIGN KEY ("employer_id") REFERENCES "public"."employers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_employer_id_employers_id_fk" FOREIGN KEY ("employer_id") REFERENCES "public"."employers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_employer_id_employers_id_fk" FOREIGN KEY ("employer_id") REFERENCES "public"."employers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_requests" ADD CONSTRAINT "video_requests_employer_id_employers_id_fk" FOREIGN KEY ("employer_id") REFERENCES "public"."employers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_requests" ADD CONSTRAINT "video_requests_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_requests" ADD CONSTRAINT "video_requests_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "applications_job_worker" ON "applications" USING btree ("job_id","worker_id");--> statement-breakpoint
CREATE INDEX "applications_worker" ON "applications" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "applications_best" ON "applications" USING btree ("job_id",(status <> 'withdrawn'),"match_score","applied_at","id") WHERE applied_at is not null;--> statement-breakpoint
CREATE INDEX "applications_newest" ON "applications" USING btree ("job_id",(status <> 'withdrawn'),"applied_at","id") WHERE applied_at is not null;--> statement-breakpoint
CREATE INDEX "applications_counts" ON "applications" USING btree ("job_id","status","seen_by_employer","match_score","source","was_match") WHERE applied_at is not null;--> statement-breakpoint
CREATE INDEX "contacts_job_worker" ON "contacts" USING btree ("job_id","worker_id","at","id");--> statement-breakpoint
CREATE INDEX "jobs_employer" ON "jobs" USING btree ("employer_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_active" ON "jobs" USING btree ("created_at","id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "jobs_active_in_city" ON "jobs" USING btree ("city_id","created_at","id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "match_bars_near" ON "match_bars" USING btree ("category","city_id","bar");--> statement-breakpoint
CREATE INDEX "match_bars_far" ON "match_bars" USING btree ("category","bar");--> statement-breakpoint
CREATE INDEX "matches_worker" ON "matches" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "notifications_employer" ON "notifications" USING btree ("employer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("employer_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_job" ON "notifications" USING btree ("job_id","kind","awaits_push","pushed_at");--> statement-breakpoint
CREATE INDEX "notifications_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "push_tokens_employer" ON "push_tokens" USING btree ("employer_id");--> statement-breakpoint
CREATE INDEX "push_tokens_sign_in" ON "push_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_sign_in" ON "refresh_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "sign_ins_employer" ON "sign_ins" USING btree ("employer_id");--> statement-breakpoint
CREATE INDEX "video_requests_employer_worker" ON "video_requests" USING btree ("employer_id","worker_id","created_at");--> statement-breakpoint
CREATE INDEX "video_requests_worker" ON "video_requests" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "video_requests_job" ON "video_requests" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "locality_counts_common" ON "locality_counts" USING btree ("city_id","workers" desc,"key");--> statement-breakpoint
CREATE INDEX "worker_reach_worker" ON "worker_reach" USING btree ("worker_id");