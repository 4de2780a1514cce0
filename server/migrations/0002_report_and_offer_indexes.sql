CREATE TABLE "invoice_totals" (
	"buyer_company_id" uuid NOT NULL,
	"month" text NOT NULL,
	"invoice_count" integer NOT NULL,
	"total_paise" bigint NOT NULL,
	"tax_paise" bigint NOT NULL,
	CONSTRAINT "invoice_totals_buyer_company_id_month_pk" PRIMARY KEY("buyer_company_id","month")
);
--> statement-breakpoint
DROP INDEX "sub_orders_delivered";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "spec_hash" uuid;--> statement-breakpoint
UPDATE "listings" SET "spec_hash" = md5(("product_type" || array(select unnest("spec_keys") collate "C" order by 1))::text)::uuid;--> statement-breakpoint
ALTER TABLE "listings" ALTER COLUMN "spec_hash" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sub_orders" ADD COLUMN "buyer_company_id" uuid;--> statement-breakpoint
UPDATE "sub_orders" SET "buyer_company_id" = "orders"."buyer_company_id" FROM "orders" WHERE "orders"."id" = "sub_orders"."order_id";--> statement-breakpoint
ALTER TABLE "sub_orders" ALTER COLUMN "buyer_company_id" SET NOT NULL;--> statement-breakpoint
INSERT INTO "invoice_totals" ("buyer_company_id", "month", "invoice_count", "total_paise", "tax_paise")
SELECT "invoices"."buyer_company_id", to_char("invoice_date", 'YYYY-MM'), count(*), sum("total_paise"), sum("tax_paise")
FROM "invoices" JOIN "sub_orders" ON "sub_orders"."id" = "invoices"."sub_order_id"
WHERE "is_current" AND "status" NOT IN ('rejected', 'cancelled')
GROUP BY 1, 2;--> statement-breakpoint
ALTER TABLE "invoice_totals" ADD CONSTRAINT "invoice_totals_buyer_company_id_companies_id_fk" FOREIGN KEY ("buyer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "listings_spec_hash_unit_paise_product_id_index" ON "listings" USING btree ("spec_hash","unit_paise","product_id");--> statement-breakpoint
CREATE INDEX "listings_seller_id_product_type_brand_key_index" ON "listings" USING btree ("seller_id","product_type","brand_key");--> statement-breakpoint
CREATE INDEX "orders_status_number_index" ON "orders" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "sub_orders_invoice_missing" ON "sub_orders" USING btree ("buyer_company_id") WHERE (not "sub_orders"."has_invoice" and "sub_orders"."confirmed_at" is not null and "sub_orders"."status" not in ('rejected', 'cancelled'));--> statement-breakpoint
CREATE INDEX "sub_orders_delivered" ON "sub_orders" USING btree ("delivered_at","seller_id","total_paise") WHERE "sub_orders"."delivered_at" is not null;