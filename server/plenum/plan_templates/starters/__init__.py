"""Templates that an author can add to an organisation and then edit as their own."""

from plenum.plan_templates.starters import (
    air_balance,
    commissioning,
    energy_audit,
    startup,
    water_balance,
)

STARTERS_BY_SLUG = {
    starter.slug: starter
    for module in (air_balance, water_balance, startup, commissioning, energy_audit)
    for starter in module.STARTERS
}
