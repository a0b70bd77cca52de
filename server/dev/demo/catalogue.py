from dev.demo.firm import DemoFirm


def seed_catalogue(firm: DemoFirm) -> None:
    pass
