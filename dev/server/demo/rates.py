"""Daily metal rates: a random walk that ends at today's fixed rates."""

from dev.server.demo.plan import FIRST_DAY, Plan, ShopTime

from finegram.core.schemas import Metal

Rates = dict[tuple[Metal, int], int]

TODAYS_RATES: Rates = {
    ("gold", 999): 6550,
    ("gold", 916): 6000,
    ("gold", 750): 4915,
    ("silver", 925): 78,
    ("platinum", 950): 3150,
}
DAILY_DRIFT = 0.0007
DAILY_VOLATILITY: dict[Metal, float] = {"gold": 0.004, "silver": 0.009, "platinum": 0.005}


def add_rates(plan: Plan, at: ShopTime, rates: Rates) -> None:
    rows = [
        {"id": plan.generate_id(), "metal": metal, "purity": purity, "ratePerGram": str(rate)}
        for (metal, purity), rate in rates.items()
    ]
    plan.add_step(at, "owner", "create_metal_rates", {"rates": rows})


def plan_rates(plan: Plan) -> list[Rates]:
    """Return each day's opening rates, indexed by `days_ago`."""
    rates_by_day = []
    factors = dict.fromkeys(DAILY_VOLATILITY, 1.0)
    for days_ago in range(FIRST_DAY + 1):
        rates = {key: round(rate * factors[key[0]]) for key, rate in TODAYS_RATES.items()}
        add_rates(plan, ShopTime(days_ago, 9, plan.random.randint(25, 50)), rates)
        rates_by_day.append(rates)
        for metal, volatility in DAILY_VOLATILITY.items():
            factors[metal] *= 1 - plan.random.gauss(DAILY_DRIFT, volatility)
    return rates_by_day
