from aplomb.entitlements.schemas import Product

PRODUCTS = (
    Product(id="monthly", kind="subscription", months=1, trial_days=7, price=9.99, currency="EUR"),
    Product(id="pass_3", kind="pass", months=3, trial_days=0, price=24.99, currency="EUR"),
    Product(id="pass_6", kind="pass", months=6, trial_days=0, price=44.99, currency="EUR"),
    Product(id="pass_9", kind="pass", months=9, trial_days=0, price=59.99, currency="EUR"),
    Product(id="pass_12", kind="pass", months=12, trial_days=0, price=69.99, currency="EUR"),
)
