from dev.demo.firm import DemoFirm


def seed_notifications(firm: DemoFirm) -> None:
    pass
