from dev.demo.firm import DemoFirm


def seed_contracts(firm: DemoFirm) -> None:
    pass
