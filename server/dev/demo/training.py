from dev.demo.firm import DemoFirm


def seed_training(firm: DemoFirm) -> None:
    pass
