from dev.demo.firm import DemoFirm


def seed_budgets(firm: DemoFirm) -> None:
    pass
