from dev.demo.firm import DemoFirm


def seed_money_entries(firm: DemoFirm) -> None:
    pass
