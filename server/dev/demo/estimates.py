from dev.demo.firm import DemoFirm


def seed_estimates(firm: DemoFirm) -> None:
    pass
