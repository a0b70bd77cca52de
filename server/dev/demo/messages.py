from dev.demo.firm import DemoFirm


def seed_messages(firm: DemoFirm) -> None:
    pass
